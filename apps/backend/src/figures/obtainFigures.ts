import { sha256 } from '../hashing';
import { SourceError, type Source } from '../sources/source';
import { OutageError, RefusalError } from '../sources/transport/webSource';
import { encodeFigure, type EncodedFigure } from './encodeFigure';
import { createLocator, registerNameOf } from './locations';

export type ObtainedFigure = EncodedFigure & { origin: string };

export interface Failure {
  /** The fault that says most about why. */
  fault: Error;
  /**
   * `absent`: every place answered, and none has a usable image. `outage`: one was down, or all
   * turned us away. `unsure`: some lack it and the others turned us away.
   */
  cause: 'absent' | 'outage' | 'unsure';
}

function failureOf(faults: Error[]): Failure {
  const outage = faults.find((fault) => fault instanceof OutageError);
  if (outage) return { fault: outage, cause: 'outage' };
  const answers = faults.filter((fault) => !(fault instanceof RefusalError));
  const fault = answers.at(-1) ?? faults.at(-1) ?? new Error();
  if (answers.length === 0) return { fault, cause: 'outage' };
  return { fault, cause: answers.length === faults.length ? 'absent' : 'unsure' };
}

/** Gives, for each of `urls`, the first whole image that one of its locations has. */
export function createObtainer(source: Source, urls: string[]) {
  const locationsOf = createLocator(source, urls);
  return async (url: string): Promise<ObtainedFigure | Failure> => {
    const faults: Error[] = [];
    for (const read of locationsOf(url)) {
      try {
        const original = await read(url);
        const encoded = await encodeFigure(original).catch(({ message }: Error) => {
          throw new SourceError(url, `not a usable image (${message.split('\n')[0]})`);
        });
        // The locations serve one image as different bytes, which must not read as an amendment.
        return { ...encoded, origin: sha256(registerNameOf(url, source) ?? original) };
      } catch (error) {
        faults.push(error as Error);
      }
    }
    return failureOf(faults);
  };
}

export async function canObtainAny(urls: string[], source: Source): Promise<boolean> {
  const obtain = createObtainer(source, urls);
  for (const url of urls) if ('bytes' in (await obtain(url))) return true;
  return false;
}
