# The official list that the content build reads. docs/release.md says how to move to a new one.
listVersion: "2025-04-23"
url: https://www.ilportaledellautomobilista.it/documents/56611/57321/domande%2BAB%2Bitaliano%2B23%2B04%2B2025/95e60cf5-8e20-444a-87d3-7b51e979e851?version=1.0
sha256: 516e86b07e5291294934a78cfdebe2fe8ef6cd70945a22f779b5505a224f86a3
