/** Returns `url` without its trailing slash. Only a development build may send tokens over plain HTTP. */
export function parseApiBaseUrl(url: string | undefined, isDevelopmentBuild: boolean): string {
  const pattern = isDevelopmentBuild ? /^https?:\/\/[^\s/]\S*$/ : /^https:\/\/[^\s/]\S*$/;
  if (url === undefined || !pattern.test(url)) {
    const schemes = isDevelopmentBuild ? 'an http: or https:' : 'an https:';
    throw new Error(`EXPO_PUBLIC_API_URL must be ${schemes} URL, got ${url}`);
  }
  return url.replace(/\/+$/, '');
}
