import { Component } from 'react';
import { FailureScreen } from '../screens/setup/FailureScreen';

export class ErrorBoundary extends Component {
  state = { error: undefined };

  static getDerivedStateFromError(error) {
    return { error };
  }

  retry = () => this.setState({ error: undefined });

  render() {
    const { error } = this.state;
    if (!error) return this.props.children;
    return <FailureScreen kind="crash" error={error} onRetry={this.retry} />;
  }
}
