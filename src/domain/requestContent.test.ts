import {
  buildClient,
  buildRequest,
  buildRequestSummary,
} from '../../test/factories/booking';
import { buildAnswer } from '../../test/factories/requestContent';
import { listAdditionalAnswers, listRequestPhotos } from './requestContent';

it.each([
  ['None', 1],
  ['Latex', 0],
])(
  'lists the allergy answer %j as additional %i times',
  (displayValue, expectedCount) => {
    const request = buildRequest({
      answers: [buildAnswer({ presetKey: 'allergies', displayValue })],
      client: buildClient({ allergyWarnings: ['Latex'] }),
    });

    expect(listAdditionalAnswers(request)).toHaveLength(expectedCount);
  },
);

it('uses the thumbnail as the photo of a request whose answers are not loaded', () => {
  const actual = listRequestPhotos(
    buildRequestSummary({ thumbnailUrl: '/small.jpg' }),
  );

  expect(actual).toEqual([
    { imageUrl: '/small.jpg', thumbnailUrl: '/small.jpg' },
  ]);
});
