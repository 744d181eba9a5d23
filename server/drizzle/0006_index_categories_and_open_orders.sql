-- PARALLEL UNSAFE keeps the searches serial. Starting parallel workers takes longer than a search.
CREATE FUNCTION "list_category_words"("category" text, "words" tsvector) RETURNS text[] LANGUAGE sql IMMUTABLE PARALLEL UNSAFE AS $$
	SELECT array(SELECT unnest(tsvector_to_array("words")) || ' ' || "category")
$$;--> statement-breakpoint
CREATE INDEX "catalog_products_category_name_index" ON "catalog_products" USING btree ("category","name_key" text_pattern_ops,"popularity","id") WHERE active;--> statement-breakpoint
CREATE INDEX "catalog_products_sample_category_name_index" ON "catalog_products" USING btree ("category","name_key" text_pattern_ops,"popularity","id") WHERE active and id::text collate "C" < '08';--> statement-breakpoint
CREATE INDEX "catalog_products_category_words_index" ON "catalog_products" USING gin ((list_category_words(category, word_prefixes) collate "C")) WITH (fastupdate=off) WHERE active;--> statement-breakpoint
CREATE INDEX "catalog_products_sample_category_words_index" ON "catalog_products" USING gin ((list_category_words(category, word_prefixes) collate "C")) WITH (fastupdate=off) WHERE active and id::text collate "C" < '08';--> statement-breakpoint
CREATE INDEX "purchase_orders_open_index" ON "purchase_orders" USING btree ("shop_id") WHERE status not in ('received', 'cancelled');