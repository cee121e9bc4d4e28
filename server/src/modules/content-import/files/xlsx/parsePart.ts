import { SaxesParser } from 'saxes';

export type Attributes = Record<string, string | undefined>;

/** Element names come without their namespace prefix. */
interface PartHandlers {
  onOpen?(name: string, attributes: Attributes): void;
  /** `text` is the value of the latest cell or shared string, with its formatted runs joined. */
  onClose?(name: string, text: string): void;
}

const CHUNK_BYTES = 32 * 1024;

function removePrefix(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

/** Decodes `_x000D_`, the form in which a workbook stores a character that XML can't hold. */
export function unescapeText(text: string): string {
  return text.replace(/_x([\dA-Fa-f]{4})_/g, (_, code) => String.fromCharCode(parseInt(code, 16)));
}

/** Parses one XML file of a workbook in chunks. An absent part has no elements. */
export function parsePart(part: Uint8Array | undefined, { onOpen, onClose }: PartHandlers): void {
  if (!part) return;
  let text = '';
  let isInValue = false;
  let isInPhoneticHint = false;
  const appendText = (chunk: string): void => {
    if (isInValue && !isInPhoneticHint) text += chunk;
  };

  const parser = new SaxesParser({ xmlns: false, position: false });
  parser.on('text', appendText);
  parser.on('cdata', appendText);
  parser.on('opentag', (tag) => {
    const name = removePrefix(tag.name);
    if (name === 'c' || name === 'si' || name === 'is') text = '';
    if (name === 'rPh') isInPhoneticHint = true;
    isInValue = name === 'v' || name === 't';
    onOpen?.(name, tag.attributes);
  });
  parser.on('closetag', (tag) => {
    const name = removePrefix(tag.name);
    if (name === 'rPh') isInPhoneticHint = false;
    isInValue = false;
    onClose?.(name, text);
  });

  const decoder = new TextDecoder();
  for (let offset = 0; offset < part.length; offset += CHUNK_BYTES) {
    parser.write(decoder.decode(part.subarray(offset, offset + CHUNK_BYTES), { stream: true }));
  }
  parser.close();
}
