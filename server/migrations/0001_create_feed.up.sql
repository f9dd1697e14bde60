CREATE TABLE library_lessons (
    key   text PRIMARY KEY,
    tier  integer NOT NULL CHECK (tier BETWEEN 1 AND 3),
    title text NOT NULL,
    steps jsonb NOT NULL
);

-- Each row is a copy, so editing or removing a library lesson does not affect it.
CREATE TABLE published_lessons (
    date        date NOT NULL,
    tier        integer NOT NULL CHECK (tier BETWEEN 1 AND 3),
    library_key text NOT NULL,
    title       text NOT NULL,
    steps       jsonb NOT NULL,
    PRIMARY KEY (date, tier)
);

CREATE INDEX published_lessons_library_key_index ON published_lessons (library_key, date);

CREATE TABLE voices (
    id          text PRIMARY KEY,
    name        text NOT NULL,
    locale      text NOT NULL,
    description text NOT NULL,
    size_bytes  bigint NOT NULL CHECK (size_bytes > 0),
    sha256      text NOT NULL CHECK (sha256 ~ '^[0-9a-f]{64}$')
);
