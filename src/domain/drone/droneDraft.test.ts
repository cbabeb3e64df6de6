import { droneDraftSchema } from './droneDraft';
import { createFormValues } from './droneForm';

function buildDraft(edits: object) {
  const values = { ...createFormValues(undefined, 'g'), ...edits };
  return { droneId: 'new', weightUnit: 'g', values };
}

test('a draft keeps text that is not valid yet', () => {
  const draft = buildDraft({ name: '', auwG: 'heavy' });

  expect(droneDraftSchema.parse(draft)).toEqual(draft);
});

test.each([
  { name: 5 },
  { power: null },
  { rates: { rateType: 'Unknown' } },
  { pendingSnapshots: undefined },
])(
  'a draft with %p is refused, because the form could not render it',
  edits => {
    expect(droneDraftSchema.safeParse(buildDraft(edits)).success).toBe(false);
  },
);
