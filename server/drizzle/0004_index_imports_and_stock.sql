-- A running server locks the tables below in another order. Its writes start at "shops", so they wait here instead.
LOCK TABLE "shops" IN EXCLUSIVE MODE;--> statement-breakpoint
CREATE TABLE "item_barcodes" (
	"shop_id" uuid NOT NULL,
	"barcode" text NOT NULL,
	"item_id" uuid NOT NULL,
	CONSTRAINT "item_barcodes_shop_id_barcode_item_id_pk" PRIMARY KEY("shop_id","barcode","item_id")
);
--> statement-breakpoint
DROP INDEX "items_barcodes_index";--> statement-breakpoint
ALTER TABLE "stock_levels" ADD COLUMN "movement_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "item_barcodes" ADD CONSTRAINT "item_barcodes_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "imported_items_fingerprint_index" ON "imported_items" USING btree ("fingerprint","shop_id");--> statement-breakpoint
CREATE INDEX "items_name_index" ON "items" USING btree ((lower("name" collate "und-x-icu") collate "C"),"shop_id");--> statement-breakpoint
CREATE INDEX "stock_movements_sale_index" ON "stock_movements" USING btree ("shop_id","created_at") WHERE kind = 'sale';--> statement-breakpoint
CREATE FUNCTION "list_item_barcodes"("barcodes" jsonb, "selling_units" jsonb) RETURNS SETOF text LANGUAGE sql IMMUTABLE AS $$
	SELECT jsonb_array_elements_text("barcodes" || jsonb_path_query_array("selling_units", '$[*].barcodes[*]'))
$$;--> statement-breakpoint
CREATE FUNCTION "record_item_barcodes"() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	INSERT INTO "item_barcodes" ("shop_id", "barcode", "item_id")
	SELECT "shop_id", "barcode", "id" FROM "written_items", "list_item_barcodes"("barcodes", "selling_units") AS "barcode"
	ON CONFLICT DO NOTHING;
	RETURN NULL;
END
$$;--> statement-breakpoint
CREATE TRIGGER "items_insert_barcodes" AFTER INSERT ON "items" REFERENCING NEW TABLE AS "written_items"
FOR EACH STATEMENT EXECUTE FUNCTION "record_item_barcodes"();--> statement-breakpoint
CREATE TRIGGER "items_update_barcodes" AFTER UPDATE ON "items" REFERENCING NEW TABLE AS "written_items"
FOR EACH STATEMENT EXECUTE FUNCTION "record_item_barcodes"();--> statement-breakpoint
INSERT INTO "item_barcodes" ("shop_id", "barcode", "item_id")
SELECT DISTINCT "shop_id", "barcode", "id" FROM "items", "list_item_barcodes"("barcodes", "selling_units") AS "barcode";--> statement-breakpoint
UPDATE "stock_levels" SET "movement_count" = (
	SELECT count(*) FROM "stock_movements"
	WHERE "stock_movements"."shop_id" = "stock_levels"."shop_id" AND "stock_movements"."item_id" = "stock_levels"."item_id"
);--> statement-breakpoint
-- The planner has no statistics for an expression index until its table is analyzed.
ANALYZE "items", "item_barcodes";
