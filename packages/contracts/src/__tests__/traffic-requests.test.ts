import { expect, test } from 'vitest';

import { routeSubscriptionSchema } from '../incidents.ts';
import { routeRefreshRequestSchema } from '../route-refresh.ts';
import { trafficFeedSchema } from '../traffic.ts';

const invalidItems = Array(2000).fill('x');
const edges = { datasetId: 'a', ids: [1], endIndexes: [1], freeFlowDurationsS: [1] };
const edgesSchema = routeRefreshRequestSchema.shape.edges;

test.each([
  ['edges.ids', edgesSchema, { ...edges, ids: invalidItems }],
  ['edges.endIndexes', edgesSchema, { ...edges, endIndexes: invalidItems }],
  ['edges.freeFlowDurationsS', edgesSchema, { ...edges, freeFlowDurationsS: invalidItems }],
  ['feed segments', trafficFeedSchema, { segments: invalidItems }],
  [
    'a feed polyline',
    trafficFeedSchema,
    { segments: [{ polyline: invalidItems, closed: true, ttlS: 1 }] },
  ],
  ['a subscribed polyline', routeSubscriptionSchema, { polyline: invalidItems }],
])('validation of %s stops at the first invalid item', (_name, schema, input) => {
  const { issues } = schema.safeParse(input).error;
  expect(issues.filter(({ code }) => code === 'invalid_type')).toHaveLength(1);
});
