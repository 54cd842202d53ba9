import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { planSlots } from '../../rules/planSlots.js';
import { faultInHours } from '../../rules/schedules.js';

const date = '2027-01-11';
const MIDNIGHT = Date.parse(`${date}T00:00:00+05:30`);
const now = new Date(MIDNIGHT - 1);

const minuteOf = instant => (instant - MIDNIGHT) / 60000;
const isFree = slot => !slot.booked && !slot.blocked;
const inFives = (min, max) => fc.integer({ min, max }).map(fives => fives * 5);

/** Monday's sessions, one after another with gaps, for a doctor or for a lab. */
const hoursFor = isLab =>
  fc
    .array(
      fc.record({
        gap: inFives(0, 12),
        length: inFives(12, 36),
        minutes: inFives(2, 12),
        mode: isLab ? fc.constant('lab') : fc.constantFrom('in_person', 'video'),
        seats: fc.integer({ min: 1, max: isLab ? 3 : 1 }),
      }),
      { maxLength: 3 }
    )
    .map(sessions => {
      let toMinute = 0;
      return sessions.map(({ gap, length, ...session }) => {
        toMinute += gap + length;
        return { ...session, weekday: 1, fromMinute: toMinute - length, toMinute };
      });
    });

const carryOut = (hours, slots = [], leaves = []) => {
  const plan = planSlots({ hours, leaves, date, slots, now });
  const added = plan.add.map(slot => ({ ...slot, id: Symbol('id') }));
  return { ...plan, slots: [...slots.filter(slot => !plan.remove.includes(slot)), ...added] };
};

const sessionAround = (hours, slot) =>
  hours.find(
    ({ fromMinute, toMinute, mode }) =>
      fromMinute <= minuteOf(slot.start) && minuteOf(slot.endsAt) <= toMinute && mode === slot.mode
  );

/** A day's slots, some booked or blocked, and the hours that are to replace theirs. */
const changes = fc.boolean().chain(isLab =>
  fc
    .tuple(
      hoursFor(isLab),
      hoursFor(isLab),
      fc.array(fc.constantFrom({}, {}, { booked: true }, { blocked: true }), { minLength: 7 })
    )
    .map(([old, hours, marks]) => ({
      hours,
      slots: carryOut(old).slots.map((slot, i) => ({ ...slot, ...marks[i % marks.length] })),
    }))
);

const forEveryChange = check => fc.assert(fc.property(changes, check), { seed: 11, numRuns: 400 });

test('each session is cut into whole slots from its start, one for each seat', () => {
  forEveryChange(({ hours }) => {
    const expected = [];
    for (const { fromMinute, toMinute, minutes, mode, seats } of hours) {
      for (let from = fromMinute; from + minutes <= toMinute; from += minutes) {
        expected.push(...Array(seats).fill([from, from + minutes, mode]));
      }
    }
    const made = carryOut(hours).add.map(slot => [
      minuteOf(slot.start),
      minuteOf(slot.endsAt),
      slot.mode,
    ]);
    assert.equal(faultInHours(hours), null);
    assert.deepEqual(made, expected);
  });
});

test('new hours remove only free slots, and name every booking that they have no room for', () => {
  forEveryChange(({ hours, slots }) => {
    const { remove, stranded } = carryOut(hours, slots);
    assert.ok(remove.every(isFree));
    for (const slot of slots.filter(({ booked }) => booked)) {
      const together = slots.filter(other => other.booked && +other.start === +slot.start);
      const room = sessionAround(hours, slot)?.seats ?? 0;
      const standing = together.filter(other => !stranded.includes(other));
      assert.equal(standing.length, Math.min(together.length, room));
    }
  });
});

test('no free slot lies outside the hours, in a blocked time, or beyond the seats', () => {
  forEveryChange(change => {
    const { slots } = carryOut(change.hours, change.slots);
    assert.equal(new Set(slots.map(({ start, seat }) => `${+start} ${seat}`)).size, slots.length);
    for (const slot of slots.filter(isFree)) {
      const sharing = slots.filter(other => other.start < slot.endsAt && slot.start < other.endsAt);
      assert.ok(sharing.length <= sessionAround(change.hours, slot).seats);
      assert.ok(!sharing.some(({ blocked }) => blocked));
    }
  });
});

test('a plan that has been carried out leaves nothing more to do', () => {
  forEveryChange(({ hours, slots }) => {
    const { add, remove } = carryOut(hours, carryOut(hours, slots).slots);
    assert.deepEqual([add, remove], [[], []]);
  });
});

test('leave takes every free slot and names every booking', () => {
  forEveryChange(({ hours, slots }) => {
    const after = carryOut(hours, slots, [{ firstDate: date, lastDate: date }]);
    assert.deepEqual(
      after.slots,
      slots.filter(slot => !isFree(slot))
    );
    assert.deepEqual(
      after.stranded,
      slots.filter(({ booked }) => booked)
    );
  });
});

test('a day of more than 1,000 slots is refused', () => {
  const session = { weekday: 1, fromMinute: 0, toMinute: 1000, minutes: 10, mode: 'lab' };
  assert.equal(faultInHours([{ ...session, seats: 10 }]), null);
  assert.equal(faultInHours([{ ...session, seats: 11 }]), 'too_many_slots');
});
