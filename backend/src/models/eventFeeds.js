import { deleteMatching, findById, insertUnlessTaken, updateById, valuesOf } from './queries.js';

// Everything but the copy, which can be megabytes.
const STATE = ['id', 'url', 'name', 'cityId', 'checkedAt', 'loadedAt', 'problem', 'skippedCount'];

export const listFeeds = (db) => db.selectFrom('eventFeeds').select(STATE).orderBy('name').execute();

export const findFeed = (db, id) => findById(db, 'eventFeeds', id);

/** Undefined when its address or name is taken. */
export const insertFeed = (db, feed) => insertUnlessTaken(db, 'eventFeeds', feed);

export const updateFeed = (db, id, changes) => updateById(db, 'eventFeeds', id, changes).execute();

export const deleteFeed = (db, id) => deleteMatching(db, 'eventFeeds', { id });

/** The feed's events that are still to start, and are neither cancelled nor made private. Latest first. */
export const listComingIdsOfFeed = (db, feedId, at) =>
  valuesOf(
    'id',
    db
      .selectFrom('events')
      .where('feedId', '=', feedId)
      .where('startsAt', '>', at)
      .where('cancelledAt', 'is', null)
      .where('importKey', 'is not', null)
      .orderBy('startsAt', 'desc'),
  );
