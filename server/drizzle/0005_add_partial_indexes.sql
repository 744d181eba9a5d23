DROP INDEX "stock_movements_non_sale_index";--> statement-breakpoint
CREATE INDEX "catalog_products_sample_name_index" ON "catalog_products" USING btree ("name_key" text_pattern_ops,"popularity","id") WHERE active and id::text collate "C" < '08';--> statement-breakpoint
CREATE INDEX "catalog_products_sample_words_index" ON "catalog_products" USING gin ("word_prefixes") WITH (fastupdate=off) WHERE active and id::text collate "C" < '08';--> statement-breakpoint
CREATE INDEX "changes_items_index" ON "changes" USING btree ("shop_id","cursor") WHERE collection = 'items';--> statement-breakpoint
CREATE INDEX "sales_voided_index" ON "sales" USING btree ("shop_id","created_at") WHERE status = 'voided';--> statement-breakpoint
CREATE INDEX "stock_movements_non_sale_index" ON "stock_movements" USING btree ("shop_id","item_id","kind") WHERE kind <> 'sale';