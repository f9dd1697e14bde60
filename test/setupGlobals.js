import { TextDecoder } from "node:util";

// jest-expo installs Expo's UTF-8-only TextDecoder beside Node's Buffer. No real runtime has both,
// and @exodus/bytes takes a global Buffer to mean that TextDecoder supports UTF-16.
globalThis.TextDecoder = TextDecoder;
