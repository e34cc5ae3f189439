CREATE TABLE "catalog_imports" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "catalog_imports_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"imported_at" timestamp with time zone NOT NULL,
	"source_name" text NOT NULL,
	"service" text
);
--> statement-breakpoint
CREATE TABLE "daily_event_counts" (
	"day" date NOT NULL,
	"name" text NOT NULL,
	"title_id" text NOT NULL,
	"count" bigint NOT NULL,
	CONSTRAINT "daily_event_counts_day_name_title_id_pk" PRIMARY KEY("day","name","title_id")
);
--> statement-breakpoint
CREATE TABLE "daily_model_call_counts" (
	"day" date PRIMARY KEY NOT NULL,
	"count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "titles" (
	"id" text PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"name" text NOT NULL,
	"year" integer NOT NULL,
	"release_date" date,
	"genres" text[] NOT NULL,
	"synopsis" text NOT NULL,
	"poster_url" text,
	"trailer_url" text,
	"advisory" text,
	"services" text[] NOT NULL,
	"watch_links" jsonb NOT NULL,
	"runtime_minutes" integer,
	"season_count" integer,
	"average_rating" double precision,
	"vote_count" integer,
	"popularity" double precision,
	"imdb_id" text,
	"countries" text[] NOT NULL,
	"cast_members" text[] NOT NULL,
	"directors" text[] NOT NULL,
	"keywords" text[] NOT NULL,
	"moods" text[] NOT NULL,
	"energy" integer,
	"source_service" text
);
--> statement-breakpoint
CREATE TABLE "trending_weeks" (
	"week_start" date PRIMARY KEY NOT NULL,
	"counts_by_title_id" jsonb NOT NULL
);
