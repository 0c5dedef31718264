/** Applies to a request body and to a Socket.IO message from a phone. */
export const MAX_MESSAGE_BYTES = 16 * 1024;
