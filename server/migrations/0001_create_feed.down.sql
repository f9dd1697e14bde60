DROP TABLE voices;
DROP TABLE published_lessons;
DROP TABLE library_lessons;
