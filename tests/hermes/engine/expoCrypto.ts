// Stands in for expo-crypto's native code. Not fit for real keys.

export function getRandomValues(bytes: Uint8Array) {
  for (let at = 0; at < bytes.length; at++) bytes[at] = Math.random() * 256;
  return bytes;
}

export function randomUUID() {
  const digit = () => Math.floor(Math.random() * 16).toString(16);
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, digit);
}
