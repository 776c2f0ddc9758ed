// @exodus/bytes takes a global Buffer as proof that TextDecoder is Node's, but here it is Expo's,
// which accepts only UTF-8. Hermes has no Buffer, so the library is loaded as it is on a phone.
const nodeBuffer = globalThis.Buffer;
globalThis.Buffer = undefined;
require('@exodus/bytes/utf8.js');
globalThis.Buffer = nodeBuffer;
