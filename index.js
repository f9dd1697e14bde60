import { getFeedUrl } from "@/config/feed";
import { deviceAdapters } from "@/device";
import { registerApp } from "@/registerApp";
import { createFeedClient } from "@/services/feed/feedClient";
import { createUnavailableFeedClient } from "@/services/feed/unavailableFeedClient";

const baseUrl = getFeedUrl();
const feedClient = baseUrl ? createFeedClient({ baseUrl }) : createUnavailableFeedClient();

registerApp({ ...deviceAdapters, feedClient });
