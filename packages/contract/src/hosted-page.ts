import { z } from 'zod';
import { routesTagged } from './route.ts';

const route = routesTagged('Hosted page');

export const ByPageKey = z.object({ key: z.string().describe('From the link that a channel was sent.') });

export const getHostedPage = route({
  method: 'GET',
  path: '/m/:key',
  access: 'public',
  summary: 'Read a whole message',
  description: 'Each delivery has its own address, which works for 30 days or until the message is deleted.',
  params: ByPageKey,
  reply: z.string(),
  replyType: 'text/html',
  refusal: { description: 'The page has expired, or never existed.', schema: z.string(), type: 'text/html' },
});

export const reportPageShown = route({
  method: 'POST',
  path: '/m/:key/read',
  access: 'public',
  summary: 'Report that the page was shown to a person',
  description:
    'The page of a WeChat delivery calls this, which marks the message read but acknowledges nothing. Other keys change nothing.',
  params: ByPageKey,
});

export const acknowledgeOnPage = route({
  ...getHostedPage,
  method: 'POST',
  path: '/m/:key/acknowledge',
  summary: "Press the Acknowledge button of an alert's page",
  description:
    "Redirects to the page, which shows the alert's state. Only a link sent to its owner's own mail, SMS or WeChat acknowledges, and only the firing that it was sent for.",
});
