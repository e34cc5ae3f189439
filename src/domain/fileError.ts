/** An error whose message tells the viewer what is wrong with the file that they picked. */
export class FileError extends Error {}
