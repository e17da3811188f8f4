import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Dependencies } from '@services/Dependencies';

import { App } from '../../src/App';
import type { FakeServices } from '../createFakeServices';
import { Panel } from '../panel/Panel';

interface PreviewPageProps {
  dependencies: Dependencies;
  fakes: FakeServices;
}

const MIN_WIDTH_FOR_PANEL = 860;

export function PreviewPage({ dependencies, fakes }: PreviewPageProps): ReactElement {
  const isWide = useWindowDimensions().width >= MIN_WIDTH_FOR_PANEL;
  return (
    <div className={isWide ? 'page wide' : 'page'}>
      <main className="phone">
        <App dependencies={dependencies} />
      </main>
      {isWide && (
        <aside className="panel">
          <Panel fakes={fakes} dependencies={dependencies} />
        </aside>
      )}
    </div>
  );
}
