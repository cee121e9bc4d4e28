import { allowBreaksInEmail, preventBreaksInDetails } from '../lineBreaks';

describe('preventBreaksInDetails', () => {
  it('leaves a breaking space only after a dot and between words', () => {
    const lines = preventBreaksInDetails('3 places · 1 h 26 min walk · 2.0 km').split(' ');
    expect(lines.map((line) => line.replace(/\s/g, ' '))).toEqual([
      '3 places ·',
      '1 h 26 min',
      'walk ·',
      '2.0 km',
    ]);
  });
});

describe('allowBreaksInEmail', () => {
  it('keeps a short address whole', () => {
    expect(allowBreaksInEmail('visitor@example.com')).toBe('visitor@example.com');
  });

  it('lets a short address wrap in large text', () => {
    expect(allowBreaksInEmail('visitor@example.com', true)).toBe('visitor\u200b@example.com');
  });

  it('lets a long address wrap before its "@" and any dot but the last', () => {
    const parts = allowBreaksInEmail('maria.fernandez@example.com').split('\u200b');
    expect(parts).toEqual(['maria', '.fernandez', '@example.com']);
  });
});
