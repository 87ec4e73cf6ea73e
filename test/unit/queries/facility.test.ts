import {findFacility} from '../../../src/services/database/queries/facility';
import {buildFacility} from '../../support/entityBuilders';
import {createSeededDatabase} from '../../support/seededDatabase';

test('there is no facility before the first sync', async () => {
  expect(await findFacility(await createSeededDatabase())).toBeNull();
});

test('the facility is read back as it was stored', async () => {
  const facility = buildFacility({templates: {ready: '{code} is ready'}});
  const database = await createSeededDatabase({facilities: [facility]});

  expect(await findFacility(database)).toEqual(facility);
});
