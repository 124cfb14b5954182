/**
 * Splits at line feeds alone. node:readline also splits at Unicode's separators, which JSON leaves
 * unescaped, and reads a thousand lines ahead. Text after the last line feed is incomplete and left out.
 */
export async function* splitLines(
  chunks: AsyncIterable<string>,
): AsyncGenerator<string, undefined> {
  let unfinished = '';
  for await (const chunk of chunks) {
    const lines = chunk.split('\n');
    lines[0] = unfinished + lines[0];
    unfinished = lines.pop() ?? '';
    yield* lines;
  }
}
