CREATE INDEX "sessions_refreshed_at_index" ON "sessions" USING btree ("refreshed_at");--> statement-breakpoint
CREATE INDEX "items_barcodes_index" ON "items" USING gin (("barcodes" || jsonb_path_query_array("selling_units", '$[*].barcodes[*]'))) WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "audit_entries_agent_index" ON "audit_entries" USING btree ("agent_id","id");--> statement-breakpoint
CREATE INDEX "audit_entries_record_index" ON "audit_entries" USING btree (left(lower(split_part("path", '/', 4)), 100));--> statement-breakpoint
CREATE INDEX "purchase_orders_shop_index" ON "purchase_orders" USING btree ("shop_id","number");--> statement-breakpoint
CREATE INDEX "stock_movements_history_index" ON "stock_movements" USING btree ("shop_id","item_id","created_at");--> statement-breakpoint
CREATE INDEX "vouchers_valid_to_index" ON "vouchers" USING btree ("valid_to");