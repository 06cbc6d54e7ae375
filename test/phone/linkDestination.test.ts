// Under these presets `URL` is Expo's, as on a phone.
import { linkDestination } from '@/features/shared/page/linkDestination';

test.each([
  ['https://example.com/guide', 'example.com'],
  ['HTTP://Example.com:8080', 'example.com:8080'],
  ['https://bank.example@elsewhere.example', 'elsewhere.example'],
  ['https://elsewhere.example\\@bank.example', 'elsewhere.example'],
  ['https://\u0430pple.example', '%D0%B0pple.example'],
  ['mailto:desk@example.com?subject=Hi', 'desk@example.com'],
])('%s leads to %s', (link, place) => {
  expect(linkDestination(link)?.place).toBe(place);
});

test.each(['plan.md', '#top', '//example.com', 'javascript:alert(1)', 'file:///notes', 'tel:1'])(
  '%s cannot be opened',
  (link) => expect(linkDestination(link)).toBeNull(),
);
