import { Component } from "react";

import { RecoveryScreen } from "./RecoveryScreen";

/** Replaces a screen that fails to render with a board that still speaks. */
export class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    const { error } = this.state;
    if (!error) return this.props.children;
    const retryRendering = () => this.setState({ error: null });
    return <RecoveryScreen cause="screen" error={error} onRetry={retryRendering} />;
  }
}
