import { compareStrings, sortByName } from './textOrder';

function sortNames(names: string[]): string[] {
  return sortByName(names.map(name => ({ name }))).map(({ name }) => name);
}

test.each([
  [['Áo', 'Ăn vặt', 'Ấm', 'Bia']],
  [['Dừa', 'Đá', 'Em']],
  [['Ong', 'Ốc', 'Ớt']],
  [['bia', 'Cà phê', 'Cam', 'coca']],
])('sorts names in the order of the Vietnamese alphabet: %j', expectedNames => {
  expect(sortNames([...expectedNames].reverse())).toEqual(expectedNames);
});

test('orders ISO dates chronologically', () => {
  expect(['2027-01-10', '2026-12-31'].sort(compareStrings)).toEqual(['2026-12-31', '2027-01-10']);
});
