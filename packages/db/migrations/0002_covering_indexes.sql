-- The included columns let a day of all Italy be counted, filtered and ordered without the table.
CREATE INDEX "events_by_time_and_place_new" ON "events"
USING gist (tstzrange("start_at", "end_at"), point("lng", "lat"))
INCLUDE ("start_at", "end_at", "id", "category", "venue_type", "province", "city_key", "price_min_cents", "price_max_cents")
WHERE "status" = 'published';
--> statement-breakpoint
CREATE INDEX "events_by_kind" ON "events" USING btree ("category","venue_type","start_at","id","price_min_cents","price_max_cents") WHERE "events"."status" = 'published';
--> statement-breakpoint
CREATE INDEX "events_by_province_and_kind" ON "events" USING btree ("province","category","venue_type","start_at","id","price_min_cents","price_max_cents") WHERE "events"."status" = 'published';
--> statement-breakpoint
CREATE INDEX "events_by_city_and_kind" ON "events" USING btree ("city_key","category","venue_type","start_at","id","price_min_cents","price_max_cents") WHERE "events"."status" = 'published';
--> statement-breakpoint
CREATE INDEX "events_by_price" ON "events" USING btree ("price_max_cents") WHERE "events"."status" = 'published' and "events"."price_max_cents" is not null;
--> statement-breakpoint
-- Last, since running servers cannot read the table from here until the commit.
DROP INDEX "events_by_time_and_place";
--> statement-breakpoint
DROP INDEX "events_by_start";
--> statement-breakpoint
DROP INDEX "events_by_province";
--> statement-breakpoint
DROP INDEX "events_by_city";
--> statement-breakpoint
ALTER INDEX "events_by_time_and_place_new" RENAME TO "events_by_time_and_place";
