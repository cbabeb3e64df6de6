import { render, screen } from '@testing-library/react-native';
import Pdf from 'react-native-pdf';
import { PdfViewer } from './PdfViewer';

jest.mock('react-native-pdf', () => 'Pdf');

function renderViewer(handlers) {
  render(<PdfViewer path="/cache/100%.pdf" {...handlers} />);
  return screen.UNSAFE_getByType(Pdf).props;
}

test('encodes the path, because the library decodes it', () => {
  expect(renderViewer({}).source).toEqual({ uri: 'file:///cache/100%25.pdf' });
});

test('reports the page count', () => {
  const onLoad = jest.fn();
  renderViewer({ onLoad }).onLoadComplete(3, '/cache/100%.pdf', {
    width: 595,
    height: 842,
  });
  expect(onLoad).toHaveBeenCalledWith(3);
});

test('reports a file that does not load', () => {
  const onError = jest.fn();
  renderViewer({ onError }).onError(new Error('Load pdf failed.'));
  expect(onError).toHaveBeenCalledTimes(1);
});
