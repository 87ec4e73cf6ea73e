import {useState} from 'react';
import type {PreviewControls} from '../controls';
import {DeviceSection} from './DeviceSection';
import {ExternalAppSection} from './ExternalAppSection';
import {NotificationSection} from './NotificationSection';
import {PrintoutSection} from './PrintoutSection';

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
      <div className="columns">
        <div>
          <DeviceSection />
        </div>
        <div>
          <PrintoutSection printer={platform.printer} />
          <NotificationSection notifications={platform.notifications} />
          <ExternalAppSection externalApps={platform.externalApps} />
        </div>
      </div>
    </aside>
  );
}
