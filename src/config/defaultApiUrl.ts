export function defaultApiUrl(): string {
  throw new Error("A phone build needs EXPO_PUBLIC_API_URL, the address of the clinic's server.");
}
