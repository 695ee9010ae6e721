import { Component, type PropsWithChildren } from 'react';
import { CalmPicture } from '../../../components/Picture/CalmPicture';

/** A fault in one mini-app must not take the battery and the exit corner down with it. */
export class SafetyNet extends Component<PropsWithChildren> {
  state = { fell: false };

  static getDerivedStateFromError = () => ({ fell: true });

  render() {
    return this.state.fell ? (
      <CalmPicture
        testID="mini-app-resting"
        picture="moon"
        label="This one is resting"
      />
    ) : (
      this.props.children
    );
  }
}
