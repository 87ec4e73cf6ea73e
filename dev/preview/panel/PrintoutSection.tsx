import {useSyncExternalStore} from 'react';
import type {FakePrinter} from '../../../test/fakes/printer/FakePrinter';
import {
  FAKE_PRINTER_HOST,
  FAKE_PRINTER_PORT,
} from '../../../test/fakes/printer/FakeTcpClient';
import type {
  PrintedLine,
  PrintedRaster,
  Printout,
} from '../../../test/fakes/printer/decodeEscPos';
import {RecordSection} from './RecordSection';

const DOTS_PER_COLUMN = 12;

function renderLine({text, isBold, widthScale, heightScale}: PrintedLine) {
  const style = {
    fontWeight: isBold ? 700 : 400,
    scale: `${widthScale} ${heightScale}`,
    marginRight: `${text.length * (widthScale - 1)}ch`,
    marginBottom: `${heightScale - 1}lh`,
  };
  return <span style={style}>{text}</span>;
}

function renderRaster({dots}: PrintedRaster) {
  const width = dots[0]?.length ?? 0;
  const path = dots
    .flatMap((row, y) =>
      row.map((isBlack, x) => (isBlack ? `M${x} ${y}h1v1h-1z` : '')),
    )
    .join('');
  return (
    <svg
      viewBox={`0 0 ${width} ${dots.length}`}
      style={{width: `${width / DOTS_PER_COLUMN}ch`}}>
      <path d={path} />
    </svg>
  );
}

function renderPrintout({elements, isCut}: Printout) {
  return (
    <>
      <div className="printout">
        {elements.map((element, index) => (
          <div key={index} style={{justifyContent: element.alignment}}>
            {element.kind === 'line'
              ? renderLine(element)
              : renderRaster(element)}
          </div>
        ))}
      </div>
      {!isCut && <p className="caption">This job did not finish.</p>}
    </>
  );
}

export function PrintoutSection({printer}: {printer: FakePrinter}) {
  const {subscribe, getState} = printer.printouts;
  return (
    <RecordSection
      title="Printed"
      emptyText={`In Printers, scan for Bluetooth or add Wi-Fi address ${FAKE_PRINTER_HOST}, port ${FAKE_PRINTER_PORT}.`}
      records={useSyncExternalStore(subscribe, getState)}
      renderRecord={renderPrintout}
    />
  );
}
