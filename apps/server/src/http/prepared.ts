import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

export type Encoding = 'br' | 'gzip' | 'identity';

const COMPRESSORS = {
  gzip: (bytes: Buffer) => gzipSync(bytes),
  // A large snapshot shrinks little more below quality 10, which takes ten times as long.
  br: (bytes: Buffer) =>
    brotliCompressSync(bytes, {
      params: {
        [constants.BROTLI_PARAM_QUALITY]: 7,
        [constants.BROTLI_PARAM_LGWIN]: 16,
        [constants.BROTLI_PARAM_SIZE_HINT]: bytes.length,
      },
    }),
};

/** An answer as bytes. Each encoding is made once, so one that is kept can be sent again for free. */
export class Prepared {
  readonly contentType: string;
  readonly fileName: string | undefined;
  readonly plain: Buffer;
  readonly #compressed: Partial<Record<Encoding, Buffer>> = {};

  constructor(text: string, contentType = 'application/json', fileName?: string) {
    this.plain = Buffer.from(text);
    this.contentType = `${contentType}; charset=utf-8`;
    this.fileName = fileName;
  }

  encodedAs(encoding: Encoding): Buffer {
    if (encoding === 'identity') return this.plain;
    return (this.#compressed[encoding] ??= COMPRESSORS[encoding](this.plain));
  }
}
