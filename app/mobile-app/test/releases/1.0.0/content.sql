CREATE TABLE records (
    collection TEXT NOT NULL,
    key TEXT NOT NULL,
    value TEXT NOT NULL,
    PRIMARY KEY (collection, key)
  );
PRAGMA user_version = 1;
INSERT INTO records VALUES ('content', 'hunts', '[{"id":"hunt-a","title":"Hunt A","steps":[{"id":"step-1","order":1,"clue":"Clue text 1","hint":"Hint text 1","targetLat":-34.90470135927255,"targetLng":-56.1998,"question":"Question 1","choices":["Wrong","Right"],"correctIndex":1},{"id":"step-2","order":2,"clue":"Clue text 2","hint":"Hint text 2","targetLat":-34.9029027185451,"targetLng":-56.1998,"question":"Question 2","choices":["Wrong","Right"],"correctIndex":1}]}]');
INSERT INTO records VALUES ('content', 'metadata', '{"formatVersion":1,"cursor":"ceb7de0a-989a-4165-93dc-403a3b8dd1e0","refreshedAtMs":1799150400000}');
INSERT INTO records VALUES ('content', 'offers', '[{"id":"offer-a","venueId":"venue-a","title":"Offer A","terms":"One per person.","startsAt":"2027-01-01T03:00:00.000Z","endsAt":"2027-02-01T03:00:00.000Z","active":true}]');
INSERT INTO records VALUES ('content', 'trails', '[{"id":"trail-a","title":"Trail A","theme":"art","description":"Description A","lengthMeters":400,"stops":[{"id":"stop-1","order":1,"name":"Stop 1","lat":-34.90470135927255,"lng":-56.1998,"text":"Text 1"},{"id":"stop-2","order":2,"name":"Stop 2","lat":-34.9029027185451,"lng":-56.1998,"text":"Text 2"}]}]');
INSERT INTO records VALUES ('content', 'venues', '[{"id":"venue-a","name":"Café Peñarol","category":"food","subcategory":"cafe","street":"Sarandí","buildingNumber":"12 bis","district":"Ciudad Vieja","postcode":"11000","lat":-34.9065,"lng":-56.1998,"threeWordAddress":"mate.río.playa","phone":"+598 2900 0000","websiteUrl":"https://example.com/","photoUrl":"https://example.com/a.jpg","openingHours":[{"day":5,"opens":"20:00","closes":"02:00"},{"day":6,"opens":"20:00","closes":"02:00"}],"statusOverride":"closedToday","statusOverrideDate":"2027-01-06","updatedAt":"2027-01-01T00:00:00.000Z"},{"id":"venue-b","name":"Venue B","category":"shop","street":"Sarandí","district":"Ciudad Vieja","postcode":"","lat":-34.9065,"lng":-56.1998,"openingHours":[],"updatedAt":"2027-01-01T00:00:00.000Z"}]');
