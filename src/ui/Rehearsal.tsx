import { Component, Suspense, use, useLayoutEffect, type ReactNode } from 'react';

const NEVER = new Promise<never>(() => undefined);

function Withheld(): never {
  return use(NEVER);
}

function Ending({ onEnd }: { onEnd: () => void }): null {
  useLayoutEffect(onEnd, [onEnd]);
  return null;
}

interface RehearsalProps {
  /** The parent must then stop drawing it, or it would rehearse again at each update. */
  onEnd: () => void;
  children: ReactNode;
}

/**
 * Runs the code that draws its children, and throws the result away: nothing shows and no effect runs,
 * because React never commits what is beside a suspended component.
 */
export class Rehearsal extends Component<RehearsalProps, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  /** A screen that throws says so when the user opens it. */
  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    const ending = <Ending onEnd={this.props.onEnd} />;
    if (this.state.hasFailed) return ending;
    return (
      <Suspense fallback={ending}>
        {this.props.children}
        <Withheld />
      </Suspense>
    );
  }
}
