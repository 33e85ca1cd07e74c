import { dayRatesQuery, publicationsQuery } from '@fairpenny/core/api/rates';
import { today } from '@fairpenny/core/dates';
import type { Routes } from '../services';
import { untilFirstLoad } from './load';
import { publicationsSince, ratesOfDay } from './queries';

export const rateRoutes: Routes = (app, services) => {
  const { db } = services;
  app.addHook('preHandler', () => untilFirstLoad(services));

  app.get(
    '/rates',
    { schema: { summary: "A day's rates from one currency into all others", querystring: dayRatesQuery } },
    ({ query }) => ratesOfDay(db, query.date ?? today(), query.base),
  );

  app.get(
    '/rates/published',
    {
      schema: {
        summary: "The rates published since a day, and each pair's last one before it",
        querystring: publicationsQuery,
      },
    },
    ({ query }) => publicationsSince(db, query.since, query.currencies),
  );
};
