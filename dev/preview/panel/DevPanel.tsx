import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {useState} from 'react';
import type {PreviewControls} from '../controls';
import {DeviceSection} from './DeviceSection';
import {ExternalAppSection} from './ExternalAppSection';
import {GatewaySection} from './GatewaySection';
import {LoginSection} from './LoginSection';
import {MessageSection} from './MessageSection';
import {NotificationSection} from './NotificationSection';
import {PrintoutSection} from './PrintoutSection';

// The server can start later than the preview, so queries retry until it answers.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: {retry: true, retryDelay: 1000, networkMode: 'always'},
    mutations: {networkMode: 'always'},
  },
});

interface DevPanelProps {
  controls: PreviewControls;
  isCollapsible: boolean;
}

export function DevPanel({controls, isCollapsible}: DevPanelProps) {
  const [isCollapsed, setIsCollapsed] = useState(isCollapsible);
  const {platform} = controls;

  if (isCollapsed) {
    return (
      <button
        id="panel-handle"
        aria-label="Dev panel"
        title="Dev panel"
        onClick={() => setIsCollapsed(false)}
      />
    );
  }
  return (
    <aside aria-label="Dev panel">
      <header>
        <h1>Elakka preview</h1>
        <button onClick={() => window.location.reload()}>Restart app</button>
        {isCollapsible && (
          <button onClick={() => setIsCollapsed(true)}>Hide</button>
        )}
      </header>
      <QueryClientProvider client={queryClient}>
        <div className="columns">
          <div>
            <LoginSection signIn={controls.signIn} />
            <DeviceSection />
            <GatewaySection />
          </div>
          <div>
            <MessageSection />
            <PrintoutSection printer={platform.printer} />
            <NotificationSection notifications={platform.notifications} />
            <ExternalAppSection externalApps={platform.externalApps} />
          </div>
        </div>
      </QueryClientProvider>
    </aside>
  );
}
