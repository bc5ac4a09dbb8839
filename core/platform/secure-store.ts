/** Encrypted key-value storage. Keys hold only letters, digits, ".", "-" and "_". */
export interface SecureStore {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  deleteItem(key: string): Promise<void>;
}
