import type { Connectivity } from '@/core/platform/connectivity';

export class FakeConnectivity implements Connectivity {
  isConnected = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  async isOnline(): Promise<boolean> {
    return this.isConnected;
  }

  subscribe(listener: (isOnline: boolean) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setOnline(isOnline: boolean): void {
    if (isOnline === this.isConnected) return;
    this.isConnected = isOnline;
    for (const listener of [...this.listeners]) listener(isOnline);
  }
}
