import { splitLinks } from './links';

test.each([
  ['See https://example.com/a?b=1#c', ['https://example.com/a?b=1#c']],
  ['It is at www.example.com.', ['https://www.example.com']],
  ['Https://example.com/Path!', ['https://example.com/Path']],
  ['(see http://example.com/a)', ['http://example.com/a']],
  ['https://example.com/Porch_(house).', ['https://example.com/Porch_(house)']],
  ['„https://example.com/ćevapi“', ['https://example.com/ćevapi']],
  ['https://example.com\nhttps://example.org', ['https://example.com', 'https://example.org']],
  ['javascript:alert(1) porchlight://oauth https:// awww.nice', []],
])('the links of %j are %j', (text, expectedUrls) => {
  expect(splitLinks(text).flatMap(({ url }) => url ?? [])).toEqual(expectedUrls);
});

test('the segments join to the original text', () => {
  const text = 'Try (www.example.com), or https://example.org.';

  const segments = splitLinks(text);

  expect(segments.map((segment) => segment.text).join('')).toBe(text);
});
