const MAX_FILE_MEGABYTES = 256;

/** Sixteen times the whole of Title 14. It counts bytes after decompression. */
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
export const TOO_LARGE = `larger than the limit of ${MAX_FILE_MEGABYTES} MB`;
