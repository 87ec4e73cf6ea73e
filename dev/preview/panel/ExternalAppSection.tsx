import {useSyncExternalStore} from 'react';
import type {
  ExternalAppRequest,
  FakeExternalApps,
} from '../../../test/fakes/FakeExternalApps';
import {RecordSection} from './RecordSection';

const KIND_LABELS = {
  dialer: 'Call',
  sms: 'SMS',
  whatsapp: 'WhatsApp',
  shareText: 'Shared text',
  shareCsvFile: 'Shared file',
};

function renderRequest(request: ExternalAppRequest) {
  return (
    <>
      <p className="caption">
        <span className="badge">{KIND_LABELS[request.kind]}</span>
        {'phone' in request && request.phone}
      </p>
      {request.kind === 'shareCsvFile' ? (
        <a
          download={request.fileName}
          href={`data:text/csv;charset=utf-8,${encodeURIComponent(request.text)}`}>
          {request.fileName}
        </a>
      ) : (
        'text' in request && <p>{request.text}</p>
      )}
    </>
  );
}

export function ExternalAppSection({
  externalApps,
}: {
  externalApps: FakeExternalApps;
}) {
  const {requestEvents, requests} = externalApps;
  useSyncExternalStore(requestEvents.subscribe, () => requests.length);
  return (
    <RecordSection
      title="Other apps"
      emptyText="Calls, composed messages and shared files appear here."
      records={requests}
      renderRecord={renderRequest}
    />
  );
}
