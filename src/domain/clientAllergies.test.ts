import { buildClient, buildRequest } from '../../test/factories/booking';
import { listClientAllergies } from './clientAllergies';

function buildRequestWithAllergies(displayValue: string) {
  return buildRequest({
    answers: [
      {
        questionId: 'question-1',
        label: 'Allergies',
        type: 'shortText',
        presetKey: 'allergies',
        displayValue,
        fileUrls: [],
        thumbnailUrls: [],
      },
    ],
  });
}

it('adds the distinct allergies that the requests report', () => {
  const requests = ['Latex', 'None', 'Red ink'].map(buildRequestWithAllergies);

  expect(
    listClientAllergies(buildClient({ allergies: 'Latex' }), requests),
  ).toEqual(['Latex', 'Red ink']);
});

it('ignores the outdated client record of a cached request', () => {
  const request = buildRequest({ client: buildClient({ allergies: 'Latex' }) });

  expect(listClientAllergies(buildClient(), [request])).toEqual([]);
});
