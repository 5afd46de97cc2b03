// Hermes's command line has no files or sockets, so values cross as text, with a character for each byte.

export function latin1Of(bytes: Uint8Array) {
  let text = '';
  for (let at = 0; at < bytes.length; at += 8192) {
    text += String.fromCharCode.apply(null, bytes.subarray(at, at + 8192));
  }
  return text;
}

function bytesOf(text: string) {
  const bytes = new Uint8Array(text.length);
  for (let at = 0; at < text.length; at++) bytes[at] = text.charCodeAt(at);
  return bytes;
}

export function toWire(value: unknown) {
  return JSON.stringify(value, function (key, converted) {
    return this[key] instanceof Uint8Array ? { latin1: latin1Of(this[key]) } : converted;
  });
}

export function fromWire(text: string) {
  return JSON.parse(text, (_, value) =>
    typeof value?.latin1 === 'string' ? bytesOf(value.latin1) : value,
  );
}
