# Figures made of other figures and parts, listed from top to bottom.

# Lettered panels.
distance-panels: { items: [panels/distance-320-m, panels/distance-3-8-km], lettered: true }
extent-panels: { items: [panels/extent-380-m, panels/extent-2-8-km], lettered: true }
daily-hours-panels: { items: [panels/all-day, panels/daily-hours], lettered: true }
start-panels: { items: [panels/start-vertical, panels/start-horizontal], lettered: true }
continuation-panels: { items: [panels/continuation-vertical, panels/continuation-horizontal], lettered: true }
end-panels: { items: [panels/end-vertical, panels/end-horizontal], lettered: true }
hairpin-bend-panels: { items: [panels/hairpin-bend, panels/three-hairpin-bends], lettered: true }

# A sign and its panel on one post.
uneven-road-distance: { items: [uneven-road, panels/distance-320-m] }
uneven-road-extent: { items: [uneven-road, panels/extent-380-m] }
double-curve-distance: { items: [double-curve-first-right, panels/distance-3-8-km] }
double-curve-extent-kilometres: { items: [double-curve-first-right, panels/extent-2-8-km] }
no-parking-start: { items: [no-parking, panels/start-vertical] }
give-way-advance-warning: { items: [panels/distance-320-m, give-way] }
stop-advance-warning: { items: [panels/stop-320-m, give-way] }
double-curve-extent-metres: { items: [double-curve-first-right, panels/extent-380-m] }
no-motorcycles-daily-hours: { items: [no-motorcycles, panels/daily-hours] }
no-vehicles-daily-hours: { items: [no-vehicles, panels/daily-hours] }
no-horn-daily-hours: { items: [no-horn, panels/daily-hours] }
pedestrian-path-holidays: { items: [pedestrian-path, holiday-hours-panel] }
no-parking-daily-hours: { items: [no-parking, panels/daily-hours] }
no-vehicles-holidays: { items: [no-vehicles, holiday-hours-panel] }
parking-holidays: { items: [signs/parking, holiday-hours-panel] }
cycle-path-holidays: { items: [cycle-path, holiday-hours-panel] }
no-parking-holidays: { items: [no-parking, holiday-hours-panel] }
no-motorcycles-holidays: { items: [no-motorcycles, holiday-hours-panel] }
no-vehicles-working-days: { items: [no-vehicles, working-day-hours-panel] }
parking-working-days: { items: [signs/parking, working-day-hours-panel] }
no-trucks-working-days: { items: [no-trucks, working-day-hours-panel] }
no-parking-working-days: { items: [no-parking, working-day-hours-panel] }
no-vehicles-articulated-trucks: { items: [no-vehicles, articulated-trucks-panel] }
no-parking-articulated-trucks: { items: [no-parking, articulated-trucks-panel] }
no-stopping-articulated-trucks: { items: [no-stopping, articulated-trucks-panel] }
pedestrian-path-start: { items: [pedestrian-path, panels/start-vertical] }
no-stopping-start: { items: [no-stopping, panels/start-vertical] }
parking-start-horizontal: { items: [signs/parking, panels/start-horizontal] }
parking-start-vertical: { items: [signs/parking, panels/start-vertical] }
speed-limit-80-continuation: { items: [speed-limit-80, panels/continuation-vertical] }
parking-continuation: { items: [signs/parking, panels/continuation-horizontal] }
no-overtaking-continuation: { items: [no-overtaking, panels/continuation-vertical] }
no-stopping-continuation: { items: [no-stopping, panels/continuation-vertical] }
no-parking-continuation: { items: [no-parking, panels/continuation-vertical] }
slippery-road-continuation: { items: [slippery-road, panels/continuation-horizontal] }
no-stopping-end: { items: [no-stopping, panels/end-horizontal] }
slippery-road-end: { items: [slippery-road, panels/end-horizontal] }
parking-end: { items: [signs/parking, panels/end-horizontal] }
uneven-road-end: { items: [uneven-road, panels/end-vertical] }
road-works-end: { items: [road-works, panels/end-vertical] }
no-parking-end: { items: [no-parking, panels/end-vertical] }
other-dangers-shunting-tracks: { items: [other-dangers, shunting-tracks-panel] }
dip-flooding: { items: [road-dip, flooding-panel] }
slippery-road-ice: { items: [slippery-road, ice-panel] }
steep-ascent-slow-trucks: { items: [steep-ascent, slow-trucks-panel] }
no-parking-tow-away: { items: [no-parking, tow-away-panel] }
no-entry-except-buses: { items: [no-entry, except-buses-panel] }
parking-except-buses: { items: [signs/parking, except-buses-panel] }
bus-only-entry: { items: [no-entry, except-buses-panel] }

# Lettered pairs that include a sign.
double-saint-andrews-cross-and-stop: { items: [double-saint-andrews-cross, stop], lettered: true }
double-saint-andrews-cross-and-barrier-crossing: { items: [double-saint-andrews-cross, level-crossing-with-barriers], lettered: true }
countdown-markers-and-saint-andrews-cross: { items: [level-crossing-countdown-markers, saint-andrews-cross], lettered: true }
countdown-markers-and-barrier-crossing: { items: [level-crossing-countdown-markers, level-crossing-with-barriers], lettered: true }
narrow-road-and-give-way-to-oncoming: { items: [road-narrows-on-both-sides, give-way-to-oncoming-traffic], lettered: true }
narrow-road-and-priority-over-oncoming: { items: [road-narrows-on-both-sides, priority-over-oncoming-traffic], lettered: true }
slippery-road-and-rain: { items: [slippery-road, rain-panel], lettered: true }
slippery-road-and-ice: { items: [slippery-road, ice-panel], lettered: true }
other-dangers-and-construction-machinery: { items: [other-dangers, construction-machinery-panel], lettered: true }
other-dangers-and-shunting-tracks: { items: [other-dangers, shunting-tracks-panel], lettered: true }
other-dangers-and-ice: { items: [other-dangers, ice-panel], lettered: true }
other-dangers-and-snow-plough: { items: [other-dangers, snow-plough-panel], lettered: true }
no-overtaking-and-continuation: { items: [no-overtaking, panels/continuation-vertical], lettered: true }
no-parking-and-continuation: { items: [no-parking, panels/continuation-horizontal], lettered: true }
no-parking-and-working-days: { items: [no-parking, working-day-hours-panel], lettered: true }
no-parking-and-tow-away: { items: [no-parking, tow-away-panel], lettered: true }
no-parking-and-except-buses: { items: [no-parking, except-buses-panel], lettered: true }
no-parking-and-holidays: { items: [no-parking, holiday-hours-panel], lettered: true }
no-stopping-and-end: { items: [no-stopping, panels/end-vertical], lettered: true }
roundabout-and-warning: { items: [mandatory-roundabout, roundabout-ahead], lettered: true }
priority-road-and-main-road-course: { items: [priority-road, panels/main-road-straight], lettered: true }
daily-hours-and-no-pedestrians: { items: [panels/daily-hours, no-pedestrians], lettered: true }
