import { CreateRateLimits1799300000001 } from './1799300000001-create-rate-limits.ts';
import { CreateAccounts1799300000002 } from './1799300000002-create-accounts.ts';
import { CreateSyncRecords1799300000003 } from './1799300000003-create-sync-records.ts';
import { CreateDatasets1799300000004 } from './1799300000004-create-datasets.ts';
import { CreateBasemap1799300000005 } from './1799300000005-create-basemap.ts';
import { CreatePlaces1799300000008 } from './1799300000008-create-places.ts';
import { CreateParking1799300000009 } from './1799300000009-create-parking.ts';
import { CreateEntrances1799300000010 } from './1799300000010-create-entrances.ts';
import { CreateTraffic1799300000011 } from './1799300000011-create-traffic.ts';
import { CreateIncidents1799300000012 } from './1799300000012-create-incidents.ts';
import { CreateChat1799300000013 } from './1799300000013-create-chat.ts';
import { CreateModeration1799300000014 } from './1799300000014-create-moderation.ts';
import { AddIncidentHeadingFlag1799300000015 } from './1799300000015-add-incident-heading-flag.ts';

export const migrations = [
  CreateRateLimits1799300000001,
  CreateAccounts1799300000002,
  CreateSyncRecords1799300000003,
  CreateDatasets1799300000004,
  CreateBasemap1799300000005,
  CreatePlaces1799300000008,
  CreateParking1799300000009,
  CreateEntrances1799300000010,
  CreateTraffic1799300000011,
  CreateIncidents1799300000012,
  CreateChat1799300000013,
  CreateModeration1799300000014,
  AddIncidentHeadingFlag1799300000015,
];
