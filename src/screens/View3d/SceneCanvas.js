import { Component } from 'react';
import { useServices } from '../../hooks/useServices';

/** The canvas throws while rendering if it cannot create a GL context. */
class CanvasErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    return this.state.hasError ? null : this.props.children;
  }
}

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

export default function SceneCanvas({ onError, ...canvasProps }) {
  return (
    <CanvasErrorBoundary onError={onError}>
      <LoadedCanvas {...canvasProps} />
    </CanvasErrorBoundary>
  );
}
