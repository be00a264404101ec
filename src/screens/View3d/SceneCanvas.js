import { View } from 'react-native';
import ErrorBoundary from '../../components/ErrorBoundary';
import { memoIgnoringHandlers } from '../../components/memoIgnoringHandlers';
import { useServices } from '../../hooks/useServices';

function LoadedCanvas({ onReady, ...contentProps }) {
  // Both load three, which is too slow to evaluate before it is needed.
  const GlCanvas = useServices().gl.loadCanvas();
  const SceneContent = require('./gl/SceneContent').default;
  return (
    <GlCanvas frameloop="demand" onCreated={onReady}>
      <SceneContent {...contentProps} />
    </GlCanvas>
  );
}

/** The canvas throws while rendering if it cannot create a GL context. */
function SceneCanvas({ onError, ...canvasProps }) {
  return (
    <ErrorBoundary onError={onError} fallback={<View />}>
      <LoadedCanvas {...canvasProps} />
    </ErrorBoundary>
  );
}

export default memoIgnoringHandlers(SceneCanvas);
