import fc from 'fast-check';
import { RecordMap } from './RecordMap';
import type { ServerRecord } from './records';

const ID_COUNT = 500;
const ids = Array.from({ length: ID_COUNT }, (_, index) => String(index));

function createRecords(recordIds: string[], name = 'Lan'): ServerRecord[] {
  return recordIds.map(id => ({ collection: 'customers', value: { id, name, phone: null }, includedSequence: 0 }));
}

interface Version {
  records: RecordMap;
  expectedRecords: Map<string, ServerRecord>;
}

/** Each version derives from any earlier one, by merging or omitting a range of ids. */
const versionsArbitrary = fc
  .array(fc.record({ parent: fc.nat(), start: fc.nat(ID_COUNT), count: fc.nat(300), isMerge: fc.boolean() }))
  .map(steps => {
    const versions: Version[] = [{ records: new RecordMap(), expectedRecords: new Map() }];
    for (const { parent, start, count, isMerge } of steps) {
      const { records, expectedRecords: parentRecords } = versions[parent % versions.length] as Version;
      const changedRecords = createRecords(ids.slice(start, start + count), `Version ${versions.length}`);
      const expectedRecords = new Map(parentRecords);
      changedRecords.forEach(record =>
        isMerge ? expectedRecords.set(record.value.id, record) : expectedRecords.delete(record.value.id),
      );
      versions.push({
        records: isMerge ? records.merge(changedRecords) : records.omit(changedRecords),
        expectedRecords,
      });
    }
    return versions;
  });

test('every version keeps the records that a copied Map has', () => {
  fc.assert(
    fc.property(versionsArbitrary, versions => {
      for (const { records, expectedRecords } of versions) {
        expect(ids.filter(id => records.get(id) !== expectedRecords.get(id))).toEqual([]);
        expect(records.listValues()).toHaveLength(expectedRecords.size);
      }
    }),
    { seed: 1 },
  );
});

test('advancing a chunk at a time lists exactly the values that differ between two versions', () => {
  const subtractVersions = (first: Version, second: Version): unknown[] =>
    first.records.listValues().filter(value => value !== second.expectedRecords.get(value.id)?.value);

  fc.assert(
    fc.property(versionsArbitrary, fc.nat(), fc.nat(), (versions, sourceIndex, targetIndex) => {
      const source = versions[sourceIndex % versions.length] as Version;
      const target = versions[targetIndex % versions.length] as Version;
      const steps = [];
      for (let { records } = source; records !== target.records;) {
        const step = records.advanceTo(target.records, 1);
        steps.push(step.changes);
        records = step.records;
      }

      expect(steps.flatMap(step => step.removed)).toEqual(subtractVersions(source, target));
      expect(steps.flatMap(step => step.added)).toEqual(subtractVersions(target, source));
    }),
    { seed: 1 },
  );
});

test('an edit keeps the order of arrival', () => {
  const records = new RecordMap().merge(createRecords(['c', 'a', 'b'])).merge(createRecords(['c'], 'Hoa'));

  expect(records.listValues().map(value => value.id)).toEqual(['c', 'a', 'b']);
});
