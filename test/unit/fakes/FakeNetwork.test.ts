import {once} from 'node:events';
import {createServer} from 'node:http';
import {buffer} from 'node:stream/consumers';
import axios from 'axios';
import {WebSocketServer} from 'ws';
import {createFakePlatform} from '../../fakes/createFakePlatform';
import {SAMPLE_PHOTO_URI} from '../../fakes/samplePhoto';

let server, serverUrl, receivedBodies, network, photoFiles, client;

beforeEach(async () => {
  receivedBodies = [];
  server = createServer(async (request, response) => {
    receivedBodies.push(await buffer(request));
    response.writeHead(200, {'Content-Type': 'image/jpeg'}).end('jpeg');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  serverUrl = `http://127.0.0.1:${server.address().port}`;
  ({network, photoFiles} = createFakePlatform());
  client = axios.create({baseURL: serverUrl, adapter: network.httpAdapter});
});

afterEach(() => once(server.close(), 'close'));

test('delivers no request while disconnected', async () => {
  network.setConnected(false);

  await expect(client.get('/')).rejects.toThrow('Network Error');
  expect(receivedBodies).toHaveLength(0);
});

test('delivers the request whose response it drops', async () => {
  network.interceptRequest = () => 'dropResponse';

  await expect(client.get('/')).rejects.toThrow('Network Error');
  expect(receivedBodies).toHaveLength(1);
});

test('answers with the status and body of a stub response', async () => {
  network.interceptRequest = () => ({status: 503, body: {errorCode: 'busy'}});

  await expect(client.get('/')).rejects.toMatchObject({
    response: {status: 503, data: {errorCode: 'busy'}},
  });
});

test('closes an open WebSocket on disconnect', async () => {
  const webSocketServer = new WebSocketServer({server});
  const onOpen = jest.fn(() => network.setConnected(false));

  await new Promise(onClose =>
    network.openWebSocket(serverUrl, {onOpen, onClose}),
  );
  webSocketServer.close();

  expect(onOpen).toHaveBeenCalledTimes(1);
});

test('uploads the bytes of a photo file', async () => {
  const form = new FormData();
  await photoFiles.importFile(SAMPLE_PHOTO_URI, 'a.jpg');
  await photoFiles.appendFileToForm(form, 'file', 'a.jpg');

  await client.post('/', form);

  const {bytes} = photoFiles.files.get('a.jpg');
  expect(receivedBodies[0].includes(bytes)).toBe(true);
});

test('stores a downloaded photo file', async () => {
  await photoFiles.downloadFile(serverUrl, {}, 'a.jpg');

  expect(await photoFiles.listFiles()).toMatchObject([{byteCount: 4}]);
});
