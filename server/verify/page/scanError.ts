/** A failure to read a code from the camera or a photo. Its message is written for the officer. */
export class ScanError extends Error {}
