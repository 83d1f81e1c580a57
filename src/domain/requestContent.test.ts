import {
  buildClient,
  buildRequest,
  buildRequestSummary,
} from '../../test/factories/booking';
import { buildAnswer } from '../../test/factories/requestContent';
import {
  listAdditionalAnswers,
  listAllergies,
  listRequestPhotos,
} from './requestContent';

function buildRequestWithAllergies(displayValue: string, allergies = '') {
  return buildRequest({
    answers: [buildAnswer({ presetKey: 'allergies', displayValue })],
    client: buildClient({ allergies }),
  });
}

it.each([
  ['Latex', 'Nickel', ['Latex', 'Nickel']],
  ['Latex', 'Latex', ['Latex']],
  ['None.', 'Nickel', ['Nickel']],
  ['n/a', '', []],
  ['No nuts, please', '', ['No nuts, please']],
  ['Латекс', '', ['Латекс']],
])(
  'lists the allergies of answer %j and record %j',
  (answer, record, expected) => {
    expect(listAllergies(buildRequestWithAllergies(answer, record))).toEqual(
      expected,
    );
  },
);

it('keeps an allergy answer that reports none among the additional answers', () => {
  const actual = listAdditionalAnswers(buildRequestWithAllergies('None'));

  expect(actual).toMatchObject([{ displayValue: 'None' }]);
});

it('uses the thumbnail as the photo of a request whose answers are not loaded', () => {
  const actual = listRequestPhotos(
    buildRequestSummary({ thumbnailUrl: '/small.jpg' }),
  );

  expect(actual).toEqual([
    { imageUrl: '/small.jpg', thumbnailUrl: '/small.jpg' },
  ]);
});
