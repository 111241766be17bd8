import { buildPatient, buildStage } from '@test/support/builders';
import { advanceTime, renderApp, tap } from '@test/support/render-app';
import { fireEvent, screen } from '@testing-library/react-native';

/* Every visible string is rendered by `Text`, and every input by `TextField`. */
const mockRenderedTexts = [];
const mockRenderedFields = [];

jest.mock('@/ui/text', () => ({
  Text: require('react').memo(function Text(props) {
    mockRenderedTexts.push(props.children);
    return jest.requireActual('@/ui/text').Text.type(props);
  }),
}));

jest.mock('@/ui/text-field', () => ({
  TextField(props) {
    mockRenderedFields.push(props.label);
    return jest.requireActual('@/ui/text-field').TextField(props);
  },
}));

function clearRenderLog() {
  mockRenderedTexts.length = 0;
  mockRenderedFields.length = 0;
}

beforeEach(async () => {
  const otherStages = Array.from({ length: 29 }, () => buildStage('other'));
  const stages = [buildStage('exercise', { wattLoad: 20, dpap: 1, pcwp: 1 }), ...otherStages];
  await renderApp({ route: '/calculator', patient: buildPatient({ stages }) });
  await tap('Start');
  await advanceTime(1200);
  clearRenderLog();
});

it('renders only the times that change during a second of ticks', async () => {
  for (let tickCount = 0; tickCount < 4; tickCount += 1) await advanceTime(250);
  expect(mockRenderedFields).toEqual([]);
  expect(mockRenderedTexts.sort()).toEqual(['09:50:02', '0:02', '0:02', '1:28']);
});

it('renders one field, and no text, for a keystroke that changes no result', () => {
  fireEvent.changeText(screen.getByLabelText('SpO₂'), '9');
  expect(mockRenderedFields).toEqual(['SpO₂ %']);
  expect(mockRenderedTexts).toEqual([]);
});

it('renders one field and the changed results for a keystroke in sPAP', () => {
  fireEvent.changeText(screen.getByLabelText('sPAP'), '7');
  expect(mockRenderedFields).toEqual(['sPAP']);
  // mPAP 3 and TPG 2, each in its tile with its unit and in the bar, and what PVR still needs.
  expect(mockRenderedTexts.sort()).toEqual(['2', '2', '3', '3', 'Needs CO', 'mmHg', 'mmHg']);
});
