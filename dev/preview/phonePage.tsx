import { AppRegistry, useWindowDimensions } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';
import { UpslopeApp } from '../../src/UpslopeApp';
import '../fonts.css';
import { createPreview } from './previewControls';
import { DEVICES, readPreviewSettings } from './previewSettings';

const { services, controls } = createPreview();
const { device, fontScale } = readPreviewSettings();
window.previewControls = controls;

function PreviewRoot() {
  const { width, height } = useWindowDimensions();
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={DEVICES[device].insets}>
        <UpslopeApp services={services} fontScale={fontScale} />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

// A phone has its fonts before the first frame.
await Promise.all([...document.fonts].map(font => font.load()));
AppRegistry.registerComponent('Upslope', () => PreviewRoot);
AppRegistry.runApplication('Upslope', {
  rootTag: document.getElementById('root'),
});
