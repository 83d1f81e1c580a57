package demo

import "needlebook/server/internal/booking"

func (s *script) addNewRequests() {
	s.submitRequest(s.subtractHours(0.2), submission{
		name: "Maya Okafor", contact: "+493023125123", placement: "Sternum", sizeCm: "14", budget: "400",
		idea:      "Luna moth with a small crescent above. Fine lines, a little dotwork on the wings, nothing too heavy.",
		allergies: "Latex", preferredDates: "Mondays", artwork: []string{"moth", "lotus", "sun"},
	}).receiveMessage("Could the moon hang below, like in this one?", "lotus")
	s.submitRequest(s.subtractHours(2.1), submission{
		name: "Jonas Weber", contact: "jonas.weber@example.com", placement: "Forearm", sizeCm: "18", budget: "350",
		idea: "A fern from my grandmother’s garden", preferredDates: "Any afternoon", artwork: []string{"fern"},
	}).receiveMessage("I still have the pressed frond. Shall I bring it in for you to draw from?")
	s.submitRequest(s.subtractHours(21.3), submission{
		name: "Inés Carrillo", contact: "+493023125124", placement: "Calf", flashTitle: "Dagger and dahlia", preferredDates: "Saturdays",
	})
	s.submitRequest(s.subtractHours(24.6), submission{
		name: "Priya Nair", contact: "priya.nair@example.com", placement: "Shoulder", sizeCm: "22", budget: "900",
		idea: "Dotwork mandala to start a sleeve", artwork: []string{"mandala", "lotus"},
	}).updateRequest(booking.RequestPatch{IsShortlisted: new(true)})
	s.submitRequest(s.subtractHours(45.2), submission{
		name: "Tom Lindqvist", contact: "tom.lindqvist@example.com", placement: "Upper arm", sizeCm: "10",
		idea: "The ridge where we got engaged", isFirstTattoo: true, artwork: []string{"mountains"},
	})
	s.submitRequest(s.subtractHours(49.7), submission{
		name: "Aylin Demir", contact: "+493023125125", placement: "Ribs", sizeCm: "15", budget: "380",
		idea: "Two daisies and a bud, one for each of my sisters", colour: "Not sure yet", artwork: []string{"daisies"},
	})
	s.submitRequest(s.subtractHours(69.4), submission{
		name: "Álvaro Novák", contact: "alvaro.novak@example.com", placement: "Chest", sizeCm: "16", budget: "450",
		idea: "Sun and moon, like an old woodcut", artwork: []string{"sun"},
	}).updateRequest(booking.RequestPatch{IsShortlisted: new(true)})
	s.submitRequest(s.subtractHours(73.9), submission{
		name: "Freya Holm", contact: "freya.holm@example.com", placement: "Ankle", flashTitle: "Moon lotus", isFirstTattoo: true,
	})
	s.submitRequest(s.subtractHours(94.1), submission{
		name: "Kwame Mensah", contact: "+493023125126", placement: "Back", sizeCm: "28", budget: "1100",
		idea: "A large moth between the shoulder blades, over some faded lettering", isCoverUp: true, artwork: []string{"moth"},
	})
	s.submitRequest(s.subtractHours(98.8), submission{
		name: "Yuki Tanaka", contact: "yuki.tanaka@example.com", placement: "Hand", sizeCm: "6", budget: "150",
		idea: "A tiny sprig along the thumb", allergies: "Nickel", artwork: []string{"fern"},
	})
	s.submitRequest(s.subtractHours(118.5), submission{
		name: "Siobhán O’Neil", contact: "siobhan.oneil@example.com", placement: "Thigh", sizeCm: "20", budget: "600",
		idea: "My grandfather’s letter opener, wrapped in wild roses", colour: "Colour", artwork: []string{"dagger"},
	})
	s.submitRequest(s.subtractHours(141.3), submission{
		name: "Mateusz Zieliński", contact: "+493023125127", placement: "Calf", sizeCm: "12", budget: "300",
		idea: "The Tatras in a diamond frame", preferredDates: "After the 20th", artwork: []string{"mountains"},
	})
}
