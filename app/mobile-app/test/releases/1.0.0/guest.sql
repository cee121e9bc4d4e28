CREATE TABLE records (
    collection TEXT NOT NULL,
    key TEXT NOT NULL,
    value TEXT NOT NULL,
    PRIMARY KEY (collection, key)
  );
PRAGMA user_version = 1;
INSERT INTO records VALUES ('device', 'signInRequest', '{"email":"visitor@example.com","purpose":"createAccount","requestedAt":"2027-01-05T12:09:00.000Z"}');
INSERT INTO records VALUES ('guest', 'queue/7f131e61-0549-4dcd-8ed2-5a560c1e23b6', '{"kind":"progress","status":"unsent","change":{"changeId":"7f131e61-0549-4dcd-8ed2-5a560c1e23b6","progress":{"trailProgress":[{"attemptNumber":2,"startedAt":"2027-01-05T12:00:00.000Z","lastProgressAt":"2027-01-05T12:01:00.000Z","previouslyCompletedAt":"2027-01-05T12:00:00.000Z","title":"Trail A","trailId":"trail-a","theme":"art","visitedStopIds":["stop-1","stop-2"],"stopToggles":[{"stopId":"stop-2","count":1}]}],"huntProgress":[{"attemptNumber":1,"startedAt":"2027-01-05T12:02:00.000Z","lastProgressAt":"2027-01-05T12:03:00.000Z","completedAt":"2027-01-05T12:04:00.000Z","title":"Hunt A","huntId":"hunt-a","solvedStepIds":["step-1","step-2"],"hintedStepIds":["step-2"]}]}}}');
INSERT INTO records VALUES ('guest', 'queue/b5fe68e1-8213-418a-a24d-f5d1f6b7fc7a', '{"kind":"itineraries","status":"unsent","change":{"changeId":"b5fe68e1-8213-418a-a24d-f5d1f6b7fc7a","baseRevision":0,"isDeleted":false,"itinerary":{"id":"70737e0c-0b8b-4b14-8fef-bc2458c63dd0","name":"Mum''s visit 🧉","date":"2027-02-14","venueIds":["venue-b","venue-a"],"createdAt":"2027-01-05T12:07:00.000Z","updatedAt":"2027-01-05T12:08:00.000Z"}}}');
INSERT INTO records VALUES ('guest', 'queue/d48df37e-4bc0-4d94-b0cd-f68e9d0038d1', '{"kind":"favourites","status":"unsent","change":{"venueId":"venue-a","createdAt":"2027-01-05T12:05:00.000Z","changeId":"d48df37e-4bc0-4d94-b0cd-f68e9d0038d1","isDeleted":false}}');
INSERT INTO records VALUES ('guest', 'queue/f9fcb501-f253-4a8b-b696-42d313353a98', '{"kind":"favourites","status":"unsent","change":{"venueId":"venue-b","createdAt":"2027-01-05T12:06:00.000Z","changeId":"f9fcb501-f253-4a8b-b696-42d313353a98","isDeleted":false}}');
